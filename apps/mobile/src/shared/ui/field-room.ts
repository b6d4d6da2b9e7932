/** What stays in view between the field in use and the keyboard: room for its error line. */
export const ROOM_UNDER_FIELD = 48
