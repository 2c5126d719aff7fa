const nothing = async () => {};

/** In a browser the server keeps the refresh token in an HttpOnly cookie. */
const tokenStore = {
  headers: { 'X-Token-Store': 'cookie' },
  read: nothing,
  write: nothing,
  clear: nothing,
};

export default tokenStore;
