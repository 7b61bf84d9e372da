/** The test server's port, which a Detox build has compiled into its server URL. */
exports.SERVER_PORT = 3917;
