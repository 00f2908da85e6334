// React Native's Android client never checks an HTTP/2 connection, so every Retry would go down one that died silently.
// An unanswered ping closes it within 20 seconds, before the app gives up on the call at 30.
const addLaunchCode = require('./add-launch-code');

module.exports = addLaunchCode(
  'android',
  'ping-connections',
  `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder(this)
        .pingInterval(10, java.util.concurrent.TimeUnit.SECONDS)
        .connectTimeout(15, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`,
);
