// Replaces each Lucide icon with one host element, instead of a component and its paths.
module.exports = 'Icon';
