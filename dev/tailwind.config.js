const path = require('node:path');

const rootConfig = require('../tailwind.config');

// Tailwind reads the configuration in the working directory, and resolves `content` against it.
module.exports = {
  ...rootConfig,
  content: {
    relative: true,
    files: rootConfig.content.files.map((pattern) => path.posix.join('..', pattern)),
  },
};
