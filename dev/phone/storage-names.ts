export const ITEM_DATABASE_NAME = "amble-items";
export const SECRET_DATABASE_NAME = "amble-secrets";
export const OBJECT_STORE_NAME = "values";
export const DEVICE_STATE_KEY = "amble-device-state";
