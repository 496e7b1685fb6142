<!-- Android 11 and earlier. The snapshot exists only while sync is on. -->
<full-backup-content>
    <include domain="file" path="sync-snapshot.json" />
</full-backup-content>
