import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./locales/en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: "en",
  resources: { en: { translation: en } },
  // Text goes into <Text>, never into HTML.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

void i18n.use(initReactI18next).init();
