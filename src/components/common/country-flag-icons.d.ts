// The package has types only for its index, which would bundle every flag.
declare module 'country-flag-icons/string/1x1/*' {
  const svg: string;
  export default svg;
}
