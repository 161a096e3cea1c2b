import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: 'src/main.ts',
  target: 'node20.19',
  fixedExtension: false,
  dts: false,
  // The contracts are TypeScript source, which Node cannot import.
  deps: { alwaysBundle: [/^@gadeuk\/contracts\//] },
});
