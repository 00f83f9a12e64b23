/**
 * The device capabilities that `<App adapters>` receives. `index.js` passes
 * the native implementations; the preview and the tests pass stand-ins.
 * Bytes are `Uint8Array`, and paths are absolute with no URI scheme.
 *
 * @typedef {object} Adapters
 * @property {string} serverUrl Base URL without a trailing slash.
 * @property {Transport} transport
 * @property {Clock} clock
 * @property {AppState} appState
 * @property {Crypto} crypto
 * @property {Keychain} keychain
 * @property {Files} files
 * @property {Database} database
 * @property {KeyValueStorage} settingsStorage
 * @property {Recorder} recorder
 * @property {Player} player
 * @property {Permissions} permissions
 * @property {Network} network
 * @property {Locale} locale
 * @property {{getName: () => string, getAppVersion: () => string}} device
 * @property {{playImpact: () => void, playSuccess: () => void}} haptics
 * @property {{activate: () => void, deactivate: () => void}} keepAwake
 * @property {{copyText: (text: string) => Promise<void>}} clipboard
 * @property {Pdf} pdf
 * @property {ShareSheet} shareSheet
 * @property {FilePicker} filePicker
 * @property {Notifications} notifications
 * @property {Biometrics} biometrics
 * @property {(billingApi: object) => Billing} createBilling
 * @property {React.ComponentType<{onScan: (text: string) => void, onError: () => void, style?: object}>} ScannerView `onScan` repeats while a code is in view.
 * @property {React.ComponentType<DatePickerProps>} DatePickerView
 */

/**
 * @typedef {object} Transport
 * @property {string | Function} httpAdapter The `adapter` option of axios.
 * @property {(url: string) => WebSocket} createWebSocket
 */

/**
 * @typedef {object} Clock
 * @property {() => number} now Epoch milliseconds.
 * @property {() => string} getTimeZone IANA name.
 * @property {(timestamp: number) => number} getUtcOffsetMinutes Positive east of UTC.
 * @property {(callback: () => void, delayMs: number) => unknown} setTimeout
 * @property {(timer: unknown) => void} clearTimeout
 */

/**
 * Every `subscribe` in this file returns a function that unsubscribes.
 *
 * @typedef {object} AppState
 * @property {() => 'active' | 'inactive' | 'background'} getState
 * @property {(listener: (state: string) => void) => () => void} subscribe
 */

/**
 * Synchronous primitives. `encrypt` and `decrypt` are ChaCha20-Poly1305 with a
 * 12-byte nonce and the tag appended; `decrypt` throws on a wrong tag. X25519
 * keys are raw 32-byte values.
 *
 * @typedef {object} Crypto
 * @property {(byteCount: number) => Uint8Array} generateRandomBytes
 * @property {(input: {key: Uint8Array, salt: Uint8Array, info: string}) => Uint8Array} deriveKey HKDF-SHA-256, 32 bytes.
 * @property {(key: Uint8Array, message: Uint8Array) => Uint8Array} computeHmac HMAC-SHA-256.
 * @property {(input: {key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array}) => Uint8Array} encrypt
 * @property {(input: {key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array}) => Uint8Array} decrypt
 * @property {() => {publicKey: Uint8Array, privateKey: Uint8Array}} generateKeyPair
 * @property {(privateKey: Uint8Array, publicKey: Uint8Array) => Uint8Array} computeSharedSecret
 * @property {(bytes: Uint8Array) => string} encodeBase64 Standard alphabet, padded.
 * @property {(text: string) => Uint8Array} decodeBase64
 */

/**
 * `getItem` resolves to null only for an absent item; a read error rejects.
 *
 * @typedef {object} KeyValueStorage
 * @property {(name: string) => Promise<string | null>} getItem
 * @property {(name: string, value: string) => Promise<void>} setItem
 * @property {(name: string) => Promise<void>} removeItem Resolves for an absent item.
 * @property {() => Promise<string[]>} listNames
 *
 * @typedef {KeyValueStorage} Keychain `setItem` is not atomic for an existing name.
 */

/**
 * @typedef {object} Files
 * @property {string} dataDirectory Persistent and excluded from backup.
 * @property {string} temporaryDirectory Belongs to the app alone; may be purged.
 * @property {(path: string) => Promise<void>} createDirectory Recursive; resolves if it exists.
 * @property {(directory: string) => Promise<string[]>} listNames Empty for an absent directory.
 * @property {(path: string) => Promise<number | null>} getSize Null for an absent file.
 * @property {(path: string, range?: {offset: number, length: number}) => Promise<Uint8Array>} readBytes Returns fewer bytes at the end of the file.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendBytes The file must exist.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} move The target must be absent.
 * @property {(path: string) => Promise<void>} remove Recursive; resolves for an absent path.
 * @property {() => Promise<number>} getFreeByteCount
 * @property {(path: string, part: {name: string, type: string}) => Promise<unknown>} createUploadPart A value for `FormData.append`.
 */

/**
 * @typedef {object} Database
 * @property {() => Promise<Connection>} open Creates the file if it is absent.
 * @property {() => Promise<void>} remove The connection must be closed; resolves for an absent file.
 *
 * @typedef {object} Connection
 * @property {(sql: string) => Promise<void>} execute Several statements, no parameters.
 * @property {(sql: string, parameters: unknown[]) => Promise<object[]>} query One statement with `?` parameters; resolves to its rows, if any.
 * @property {() => Promise<void>} close
 */

/**
 * `onProgress` fires about every 100 ms with the captured duration, and stops
 * with no other signal during a pause or an interruption. Ticks also stop while
 * the user drags a scroll view, and then return by themselves.
 *
 * @typedef {object} Recorder
 * @property {'aac' | 'wav'} fileExtension
 * @property {(path: string, onProgress: (progress: {durationMs: number, levelDb: number}) => void) => Promise<void>} start
 * @property {() => Promise<void>} pause
 * @property {() => Promise<void>} resume Also continues after an interruption. Rejects, losing nothing, while a call holds the microphone.
 * @property {() => Promise<void>} stop Resolves when the file is complete.
 * @property {(path: string) => Promise<void>} recover Completes a file that a kill or a failed `stop` left, by merging in `${path}.segment` if it exists.
 */

/**
 * @typedef {object} Player
 * @property {(path: string, listeners: {onProgress: (positionMs: number) => void, onEnd: () => void}) => Promise<void>} start An interruption also calls `onEnd`. Starting playback interrupts a recording.
 * @property {() => Promise<void>} pause
 * @property {() => Promise<void>} resume
 * @property {() => Promise<void>} stop Resolves when nothing is playing.
 */

/**
 * @typedef {object} Permissions
 * @property {(name: 'microphone' | 'camera') => Promise<boolean>} request Prompts on first use; resolves to whether access is granted.
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Reports the current state, then each change.
 */

/**
 * @typedef {object} Locale
 * @property {() => string[]} getLanguageTags BCP 47, in order of preference.
 * @property {() => string} getRegion ISO 3166-1 alpha-2.
 * @property {() => boolean} uses24HourClock
 */

/**
 * @typedef {object} Pdf
 * @property {(input: {html: string, pageWidth: number, pageHeight: number, pageMargin: number}) => Promise<string>} createFile Sizes in points; resolves to the path of a file that the caller removes.
 *
 * @typedef {object} ShareSheet
 * @property {(input: {path: string, mimeType: string}) => Promise<boolean>} shareFile Resolves when the sheet closes; false if cancelled.
 *
 * @typedef {object} FilePicker
 * @property {() => Promise<{path: string, name: string, size: number} | null>} pickFile Resolves to a copy that the caller removes; null if cancelled.
 */

/**
 * @typedef {object} Notifications
 * @property {() => Promise<boolean>} requestPermission
 * @property {(input: {hour: number, minute: number, title: string, body: string}) => Promise<void>} scheduleDaily Replaces the previous schedule.
 * @property {() => Promise<void>} cancelDaily
 * @property {(listener: () => void) => () => void} subscribeToTaps Also reports, once, the tap that launched the app.
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<'faceId' | 'touchId' | 'passcode' | 'none'>} getMethod
 * @property {(prompt: string) => Promise<boolean>} authenticate Falls back to the passcode; true on a phone that has none.
 */

/**
 * Each method resolves to the plan that the account has afterwards.
 *
 * @typedef {object} Billing
 * @property {() => Promise<string>} getPlan
 * @property {(plan: string) => Promise<string>} purchase
 * @property {() => Promise<string>} restore
 */

/**
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {(value: Date) => void} onChange
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {string} locale
 * @property {'light' | 'dark'} colorScheme
 * @property {string} accentColor
 * @property {string} accessibilityLabel
 */

export {};
