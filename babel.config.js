module.exports = {
  presets: ['babel-preset-expo'],
  // The Intl.PluralRules polyfill uses class static blocks.
  plugins: ['@babel/plugin-transform-class-static-block'],
};
