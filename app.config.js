module.exports = ({ config }) => ({
  ...config,
  extra: { microsoftClientId: process.env.GALPI_MICROSOFT_CLIENT_ID },
});
