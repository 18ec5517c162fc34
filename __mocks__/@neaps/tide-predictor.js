// The package exports only an "import" condition, which Jest does not resolve. This is the real module.
module.exports = require("../../node_modules/@neaps/tide-predictor/dist/index.js");
