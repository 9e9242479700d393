// Lets Node run the scripts and benchmarks, and the parts of src/ that they import.
require('@babel/register')({
  configFile: false,
  plugins: [require.resolve('@babel/plugin-transform-modules-commonjs')],
});
