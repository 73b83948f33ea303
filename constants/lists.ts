/** The `windowSize` of a long virtualized list, in viewport heights. */
export const LIST_WINDOW_SIZE = 5;
