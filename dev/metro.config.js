// With the root's `projectRoot`, Metro watches src/ and shares its transform cache with the release.
module.exports = require("../metro.config");
