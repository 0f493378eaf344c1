export const limitErrors = {
  tooManyAttempts: 'Too many wrong tries. Try again {{minutes, relativetime(minute)}}',
  tooManyMails:
    'Too many emails have been requested. Check your inbox and spam folder, or try again {{minutes, relativetime(minute)}}',
  tooManyRequests: 'That’s a lot at once. Wait a minute and try again',
  tooManyUploads: 'Too many files are uploading at once. Try again in a moment',
  tooManyConnections: 'Quadside is open in too many places. Close some tabs and try again',
  storageQuotaExceeded:
    'This file doesn’t fit in your {{quotaMegabytes, number}} MB of storage. Delete posts or messages with files you no longer need, then try again',
};
