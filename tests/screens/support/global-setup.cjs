const { loadBackend } = require('./load-backend.cjs');

module.exports = async function createTemplateDatabase() {
  const { createMigratedDatabase } = await loadBackend();
  process.env.TEMPLATE_DATABASE_NAME = await createMigratedDatabase();
};
