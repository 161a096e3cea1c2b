export * from './bwip-js-exports';
