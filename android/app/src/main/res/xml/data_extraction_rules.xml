<!-- Android 12 and later. The snapshot exists only while sync is on. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="sync-snapshot.json" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="sync-snapshot.json" />
    </device-transfer>
</data-extraction-rules>
