/** Loaded with `import()`, so that the XML and ZIP parsers are not evaluated at launch. */
export { readWorkbook } from './workbook/workbookReader';
export { readGanttProject } from './xml/ganttProjectReader';
export { readMspdi } from './xml/mspdiReader';
