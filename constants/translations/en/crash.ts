export const crash = {
  title: 'This screen stopped working',
  hint: 'The fault is ours. Your rides and payments are as you left them.',
  goHome: 'Back to Home',
};
