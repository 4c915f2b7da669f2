const fs = require('node:fs');
const tailwind = require('@tailwindcss/postcss');
const postcss = require('postcss');
const { compile } = require('react-native-css/compiler');

/** Compiles global.css as Metro does for a phone, once for all test files. */
module.exports = async () => {
  const from = require.resolve('../../global.css');
  const { css } = await postcss([tailwind()]).process(
    fs.readFileSync(from, 'utf8'),
    { from }
  );

  process.env.NATIVE_STYLESHEET_JSON = JSON.stringify(
    compile(css, {}).stylesheet()
  );
};
