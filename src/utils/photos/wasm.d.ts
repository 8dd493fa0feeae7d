/** Metro copies the file into the web build and gives its address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
