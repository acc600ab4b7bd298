import Constants from 'expo-constants';

export const APP_VERSION: string | undefined = Constants.expoConfig?.version;
