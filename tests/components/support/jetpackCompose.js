/**
 * Replaces the views of Expo Router's Android toolbar, which the app does not render. To load each
 * one, jest-expo would read every file on the call stack in search of a mock.
 */
export {};
