import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import account from './account.js';
import connection from './connection.js';
import settings from './settings.js';
import syncStatus from './syncStatus.js';

/** The app's own state. Farm data lives in the database, never here. */
const createStore = () => {
  const store = configureStore({
    reducer: persistReducer(
      // With no timeout, a slow start can never be mistaken for an empty store.
      { key: 'farm-data', storage: AsyncStorage, whitelist: ['account', 'settings'], timeout: 0 },
      combineReducers({ account, connection, settings, syncStatus }),
    ),
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
};

export default createStore;
