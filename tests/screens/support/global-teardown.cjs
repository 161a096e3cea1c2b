const { loadBackend } = require('./load-backend.cjs');

module.exports = async function dropTemplateDatabase() {
  const { dropDatabase } = await loadBackend();
  await dropDatabase(process.env.TEMPLATE_DATABASE_NAME);
};
