import { performance } from "node:perf_hooks";

// React captures a stack for each element. Jest raises Node's limit to 100.
Error.stackTraceLimit = 10;

// React Native's preset makes `now` a jest.fn, which records every call.
globalThis.performance = performance;
