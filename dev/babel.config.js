// Metro's cache key holds the name of this file, which the release's project has too.
module.exports = require("../babel.config");
