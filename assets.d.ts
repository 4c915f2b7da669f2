declare module '*.css';

/** Inlined as text by babel-plugin-inline-import. */
declare module '*.csv' {
  const text: string;
  export default text;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
