/** The reverse proxy, which serves the web app, the fakes and the server on one origin. */
export const PROXY_PORT = 8090;

export const EXPO_PORT = 8081;
