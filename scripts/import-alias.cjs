// Tells dependency-cruiser, which reads this as it would webpack's settings, what the app's `@/` stands for.
module.exports = { resolve: { alias: { '@': `${__dirname}/../apps/mobile/src` } } };
