/** React Native provides this global, and its type definitions omit it. */
declare const performance: { now: () => number };
