import Constants from 'expo-constants';

export const runningVersion = () => Constants.expoConfig.version;
