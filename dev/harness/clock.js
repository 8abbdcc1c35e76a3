/** A clock that runs like any other and can be set. */
export function createClock() {
  let offset = 0;
  const now = () => new Date(Date.now() + offset);
  return {
    now,
    set: (time) => void (offset = new Date(time) - Date.now()),
    advance: (milliseconds) => void (offset += milliseconds),
  };
}
