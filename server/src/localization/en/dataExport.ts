export const dataExport = {
  fileName: 'My Quadside data',
  readme: `Your Quadside data

Each .json file lists one kind of record, and opens in a text editor or a browser.
Times that end in Z are in UTC. The "files" folder holds your photo and everything you
attached to posts, answers and messages.

Not included:
- What other people wrote, such as messages sent to you
- Scores that haven’t been released yet, and scores you gave to others
- The names of forums you’re no longer in, and the titles of others’ posts there
- Drafts and unsent messages, which are only on your device
`,
};
