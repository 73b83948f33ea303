// Function outlining moves inline callbacks out of worklets, and the UI runtime cannot call them.
const reactCompilerOptions = { environment: { enableFunctionOutlining: false } };

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': reactCompilerOptions }]],
};
