<resources>
    <color name="brand">#B8501A</color>
    <color name="accent">#B8501A</color>
</resources>
