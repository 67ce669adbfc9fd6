/** A browser's back button goes through its history, which the navigator handles. */
export default function useHardwareBack() {}
