let backend;

/** The server needs Node's own globals and modules, so it is loaded outside Jest's sandbox. */
exports.loadBackend = async function loadBackend() {
  const { tsImport } = await import('tsx/esm/api');
  backend ??= await tsImport('./backend.ts', `${__dirname}/`);
  return backend;
};
