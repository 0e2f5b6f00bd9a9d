export { default } from "./packages/eslint-config/index.js";
