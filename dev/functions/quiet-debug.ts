// firebase-functions prints a debug line for every call, which would bury the sign-in codes in the terminal.
console.debug = () => {};
