/** The route files. `require.context` exists only in Metro, so Jest replaces this module. */
export const routeContext = require.context("../app");
