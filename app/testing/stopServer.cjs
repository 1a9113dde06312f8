module.exports = () => globalThis.stopAppTestServer();
