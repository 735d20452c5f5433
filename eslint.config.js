const js = require("@eslint/js");
const reactHooks = require("eslint-plugin-react-hooks");
const importSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");
const typescript = require("typescript-eslint");

function keepOut(folders, message) {
  return {
    regex: `^\\.(.*/)?(${folders.join("|")})(/|$)`,
    caseSensitive: true,
    message,
  };
}

const noStandIns = keepOut(
  ["dev", "scripts", "__tests__"],
  "The shipped app imports no stand-in.",
);

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [noStandIns, ...patterns] },
      ],
    },
  };
}

const ABOVE_ATOMS = ["app", "navigation", "features", "components", "hooks"];
const ONE_WAY = "Imports point one way: features, atoms, core, models.";
const PURE = "logic/ is pure: no React, clock or I/O.";

module.exports = [
  {
    ignores: [
      "android/",
      "build/",
      "dev/dist/",
      "test-results/",
      "src/generated/",
      "**/.expo/",
    ],
  },
  js.configs.recommended,
  {
    plugins: { "react-hooks": reactHooks, "simple-import-sort": importSort },
    rules: {
      eqeqeq: "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      globals: globals.node,
      parser: typescript.parser,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ["__tests__/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
  },
  ...typescript.configs.recommendedTypeChecked.map((config) => ({
    ...config,
    files: ["**/*.{ts,tsx}"],
  })),
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // React Navigation's route types are declared this way.
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },

  {
    files: ["src/**"],
    rules: {
      "no-restricted-globals": ["error", "__DEV__"],
      "no-console": "error",
    },
  },
  restrictImports(["index.js", "src/**"]),
  restrictImports(
    ["src/components/**", "src/hooks/**"],
    keepOut(["features", "navigation"], ONE_WAY),
  ),
  restrictImports(["src/atoms/**"], keepOut(ABOVE_ATOMS, ONE_WAY)),
  restrictImports(["src/core/**"], keepOut([...ABOVE_ATOMS, "atoms"], ONE_WAY)),
  restrictImports(
    ["src/models/**"],
    keepOut([...ABOVE_ATOMS, "atoms", "core"], ONE_WAY),
  ),
  restrictImports(
    ["src/**/logic/**"],
    keepOut(
      [
        "app",
        "atoms",
        "core",
        "components",
        "drawing",
        "hooks",
        "screens",
        "services",
      ],
      PURE,
    ),
    { regex: "^(?!\\.|chess\\.js$|date-fns/)", message: PURE },
  ),
  {
    files: ["src/**/logic/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          "MemberExpression[property.name=/^(now|random)$/][object.name=/^(Date|Math|performance)$/]",
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "CallExpression[callee.name=/^(fetch|setTimeout|setInterval)$/]",
        ].map((selector) => ({ selector, message: PURE })),
      ],
    },
  },
];
