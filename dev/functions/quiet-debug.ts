// firebase-functions prints a debug line for every call, which would bury the sign-in codes in the terminal.
const print = process.stdout.write.bind(process.stdout);

process.stdout.write = (text: string): boolean =>
  text.includes('"severity":"DEBUG"') || print(text);
