// Metro would bundle every encoder of bwip-js, which is 1.9 MB of bytecode. The postinstall script
// tree-shakes these exports with esbuild into bwip-js.generated.js, which Git ignores.
export { code128, drawingSVG } from 'bwip-js/generic';
