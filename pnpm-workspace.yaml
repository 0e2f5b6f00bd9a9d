packages:
    - apps/*
    - packages/*
    - bench
    - e2e

blockExoticSubdeps: true
catalogMode: strict

# A week, in minutes: long enough for a hijacked release to be found and pulled.
minimumReleaseAge: 10080

# The only packages whose install scripts may run.
onlyBuiltDependencies:
    - node

# On the web, a query of several rows returned corrupt BLOBs.
patchedDependencies:
    expo-sqlite: patches/expo-sqlite.patch

catalog:
    "@axe-core/playwright": ^4.13.0
    "@babel/core": ^7.28.0
    "@expo-google-fonts/chivo-mono": ^0.4.2
    "@expo-google-fonts/inter": ^0.4.2
    "@expo-google-fonts/space-grotesk": ^0.4.1
    "@expo/vector-icons": ^15.1.1
    "@fastify/cors": ^11.2.0
    "@fastify/helmet": ^13.0.2
    "@fastify/static": ^11.0.0
    "@hookform/resolvers": ^7.0.0
    "@noble/ciphers": ^2.4.0
    "@noble/curves": ^2.4.0
    "@noble/hashes": ^2.4.0
    "@notifee/react-native": ^9.1.8
    "@react-native-async-storage/async-storage": 2.2.0
    "@react-native-community/netinfo": 12.0.1
    "@react-native/jest-preset": 0.88.2
    "@react-navigation/bottom-tabs": ^7.20.0
    "@react-navigation/native": ^7.4.0
    "@react-navigation/native-stack": ^7.20.0
    "@scure/base": ^2.4.0
    "@sentry/react-native": ~8.28.1
    "@shopify/flash-list": ~2.3.2
    "@signalapp/libsignal-client": ^0.109.0
    "@tanstack/query-async-storage-persister": ^5.105.0
    "@tanstack/react-query": ^5.105.0
    "@tanstack/react-query-persist-client": ^5.105.0
    "@testing-library/react-native": ^14.1.0
    "@types/better-sqlite3": ^9.6.0
    "@types/nodemailer": ^8.0.2
    "@types/react": ~19.3.0
    "@types/smtp-server": ^3.5.13
    "@types/ws": ^8.18.1
    axios: ^1.20.0
    babel-preset-expo: ~58.0.0
    better-sqlite3: ^13.1.0
    emojibase-data: ^18.0.0
    es-toolkit: ^1.40.0
    eslint-config-prettier: ^10.1.0
    eslint-plugin-perfectionist: ^5.12.0
    eslint-plugin-react-hooks: ^7.1.1
    expo: 58.1.5
    expo-asset: ~58.0.0
    expo-audio: ~58.0.0
    expo-blur: ~58.0.0
    expo-camera: ~58.0.0
    expo-clipboard: ~58.0.0
    expo-constants: ~58.0.0
    expo-contacts: ~58.0.0
    expo-crypto: ~58.0.0
    expo-dev-client: ~58.0.0
    expo-device: ~58.0.0
    expo-document-picker: ~58.0.0
    expo-file-system: ~58.0.0
    expo-font: ~58.0.0
    expo-haptics: ~58.0.0
    expo-image: ~58.0.0
    expo-image-manipulator: ~58.0.0
    expo-image-picker: ~58.0.0
    expo-linking: ~58.0.0
    expo-local-authentication: ~58.0.0
    expo-localization: ~58.0.0
    expo-screen-capture: ~58.0.0
    expo-secure-store: ~58.0.0
    expo-sharing: ~58.0.0
    expo-splash-screen: ~58.0.0
    expo-sqlite: ~58.0.0
    expo-status-bar: ~58.0.0
    expo-system-ui: ~58.0.0
    expo-video: ~58.0.0
    fast-check: ^5.0.0
    fastify: ^5.12.0
    i18n-js: ^4.5.3
    jest: ^30.4.0
    jest-expo: 58.0.16
    jose: ^6.2.0
    kysely: ^0.29.5
    libphonenumber-js: ^1.13.0
    linkify-it: ^6.0.0
    lru-cache: ^11.5.0
    make-plural: ^8.1.0
    msgpackr: ^2.1.0
    nodemailer: ^11.2.0
    pino: ^10.3.0
    react: 19.3.0
    react-dom: 19.3.0
    react-hook-form: ^7.90.0
    react-native: 0.88.2
    react-native-gesture-handler: ~3.3.0
    react-native-keyboard-controller: 1.22.7
    react-native-nitro-modules: ^0.37.0
    react-native-qrcode-svg: ^6.3.21
    react-native-quick-base64: ^3.0.0
    react-native-quick-crypto: ^1.1.7
    react-native-reanimated: 4.7.1
    react-native-safe-area-context: ~5.11.1
    react-native-screens: ~4.31.0
    react-native-svg: 15.16.0
    react-native-web: ~0.21.4
    react-native-worklets: 0.13.3
    smtp-server: ^3.20.0
    test-renderer: 1.3.0
    typescript: npm:@typescript/typescript6@^6.0.2
    typescript-eslint: ^8.75.0
    ws: ^8.22.0
    zod: ^4.6.0
    zustand: ^5.0.15
