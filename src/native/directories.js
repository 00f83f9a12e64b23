import { Dirs } from 'react-native-file-access';

// Storage.swift excludes this directory from backup. The app writes only
// below it, so that a wipe cannot remove the directory and its attribute.
const STORAGE_DIRECTORY = `${Dirs.LibraryDir}/Application Support/Hushleaf`;

export const DATA_DIRECTORY = `${STORAGE_DIRECTORY}/data`;
export const DATABASE_DIRECTORY = `${STORAGE_DIRECTORY}/database`;
export const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/Hushleaf`;
