export const crash = {
  title: "This screen couldn't be shown",
  message: 'Your members and tables are still on this phone. To be safe, export a copy of them.',
};
