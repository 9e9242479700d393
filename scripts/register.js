// Lets Node run the scripts and benchmarks, and the parts of src/ that they import.
require('@babel/register')({
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
