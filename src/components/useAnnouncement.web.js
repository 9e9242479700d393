/** A browser announces an element by its role, "alert" or "status". */
export function useAnnouncement() {}
