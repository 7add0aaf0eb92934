/**
 * @file The root's Babel configuration.
 */

module.exports = require('../babel.config');
