const { serverOrigin } = jest.requireActual('./server-address');

test('the server address must be https', () => {
  for (const address of ['', 'http://forms.example.com', 'forms.example.com', 'https://forms.example.com/api']) {
    process.env.EXPO_PUBLIC_SERVER_URL = address;
    expect(serverOrigin).toThrow('https');
  }
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://forms.example.com:8443/';
  expect(serverOrigin()).toBe('https://forms.example.com:8443');
});
