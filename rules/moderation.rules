match /reports/{reportId} { allow read: if hasRole('moderator'); }
match /personReports/{reportId} { allow read: if hasRole('moderator'); }
match /suspensions/{suspensionId} { allow read: if hasRole('moderator'); }
match /auditLog/{entryId} { allow read: if hasRole('moderator'); }
