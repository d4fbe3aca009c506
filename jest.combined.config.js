/**
 * The configuration of `npm test`. Jest loads and JIT-compiles every module again for each
 * test file, so the layers with the most modules each run as one combined file.
 */
const config = require('./jest.config');

const COMBINED_PROJECTS = ['rules', 'functions', 'acceptance'];

module.exports = {
  ...config,
  projects: config.projects.map(project =>
    COMBINED_PROJECTS.includes(project.displayName)
      ? { ...project, testMatch: ['**/combined.ts'] }
      : project,
  ),
};
