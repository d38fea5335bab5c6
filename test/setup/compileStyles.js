const fs = require('node:fs/promises');
const path = require('node:path');

const {cssToReactNativeRuntimeOptions} = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const {cssToReactNativeRuntime} = require('react-native-css-interop/dist/css-to-rn');
const tailwindcss = require('tailwindcss');

/** Compiles global.css into native styles, as Metro does, so that `className` works in tests. */
module.exports = async function compileStyles({rootDir}) {
  process.env.NATIVEWIND_OS = 'ios';
  const inputPath = path.join(rootDir, 'global.css');
  const outputPath = path.join(rootDir, 'out/jest/styles.json');

  const source = await fs.readFile(inputPath, 'utf8');
  const {css} = await postcss([tailwindcss()]).process(source, {from: inputPath});
  const styles = cssToReactNativeRuntime(css, {...cssToReactNativeRuntimeOptions, inlineRem: 16});

  await fs.mkdir(path.dirname(outputPath), {recursive: true});
  await fs.writeFile(outputPath, JSON.stringify(styles));
};
