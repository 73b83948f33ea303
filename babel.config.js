// Function outlining moves inline callbacks out of worklets, and the UI runtime cannot call them.
const reactCompilerOptions = { environment: { enableFunctionOutlining: false } };

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': reactCompilerOptions }]],
  // Metro compiles import() for the app; Jest needs it compiled by Babel.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
