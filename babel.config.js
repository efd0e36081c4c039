module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles the SQLite migrations, which are .sql files.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
